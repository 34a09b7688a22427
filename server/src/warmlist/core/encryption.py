from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF


def create_cipher(secret_key: str, key_context: bytes) -> Fernet:
    """Return a cipher whose key derives from SECRET_KEY and differs for each `key_context`."""
    key = HKDF(SHA256(), length=32, salt=None, info=key_context).derive(secret_key.encode())
    return Fernet(urlsafe_b64encode(key))
