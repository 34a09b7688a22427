"""Verifies the App Store's signed data: an ES256 JWS whose x5c header chains to a trusted root."""

from base64 import b64decode
from datetime import datetime
from typing import Annotated, Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import AwareDatetime, BaseModel, Field

from warmlist.billing.verification import InvalidReceiptError

# Apple's root also issues certificates to every developer. These extensions mark the two that
# belong to the App Store itself.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
DEVELOPER_RELATIONS_CA_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
CHAIN_LENGTH = 3


class _Header(BaseModel):
    x5c: Annotated[list[str], Field(min_length=CHAIN_LENGTH, max_length=CHAIN_LENGTH)]


class _SignedPayload(BaseModel):
    signed_at: Annotated[AwareDatetime, Field(alias="signedDate")]


def decode_signed_data(signed_data: str, root_certificate_der: bytes) -> dict[str, Any]:
    """Return the claims of `signed_data`, whose chain must have been valid at its signedDate."""
    try:
        header = _Header.model_validate(jwt.get_unverified_header(signed_data))
        unverified_claims = jwt.decode(signed_data, options={"verify_signature": False})
        signed_at = _SignedPayload.model_validate(unverified_claims).signed_at
        public_key = verify_certificate_chain(header.x5c, root_certificate_der, signed_at)
        return jwt.decode(signed_data, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
    except (jwt.PyJWTError, ValueError, x509.InvalidVersion) as error:
        raise InvalidReceiptError("signed data is not a valid App Store JWS") from error


def verify_certificate_chain(
    encoded_chain: list[str], root_certificate_der: bytes, valid_at: datetime
) -> EllipticCurvePublicKey:
    """Return the leaf's public key. The root in `encoded_chain` is never trusted."""
    leaf, intermediate = (
        x509.load_der_x509_certificate(b64decode(encoded, validate=True))
        for encoded in encoded_chain[:2]
    )
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([x509.load_der_x509_certificate(root_certificate_der)]))
        .time(valid_at)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            # The leaf is not a TLS certificate and has no subjectAltName.
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    try:
        chain = verifier.verify(leaf, [intermediate]).chain
    except verification.VerificationError as error:
        raise InvalidReceiptError("x5c has no valid path to the trusted root") from error

    _require_extension(chain[0], RECEIPT_SIGNING_OID)
    _require_extension(chain[1], DEVELOPER_RELATIONS_CA_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("x5c leaf certificate must have an elliptic-curve key")
    return public_key


def _require_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> None:
    if all(extension.oid != oid for extension in certificate.extensions):
        raise InvalidReceiptError(f"x5c certificate lacks the extension {oid.dotted_string}")
