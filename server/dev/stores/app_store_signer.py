"""Signs transactions and notifications as the App Store does, with a generated chain."""

from base64 import b64encode
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from warmlist.billing.stores.app_store import AppStoreVerifier

BUNDLE_ID = "app.warmlist.test"
DER_NULL = b"\x05\x00"


def to_milliseconds(instant: datetime) -> int:
    return int(instant.timestamp() * 1000)


def build_certificate(
    *,
    name: str,
    key: ec.EllipticCurvePrivateKey,
    issuer_name: str,
    issuer_key: ec.EllipticCurvePrivateKey,
    is_ca: bool,
    marker_oid: str | None,
    expires_at: datetime,
) -> bytes:
    key_usage = x509.KeyUsage(
        digital_signature=not is_ca,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(expires_at)
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if marker_oid is not None:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384()).public_bytes(serialization.Encoding.DER)


class AppStoreSigner:
    def __init__(
        self,
        leaf_oid: str | None = "1.2.840.113635.100.6.11.1",
        intermediate_oid: str | None = "1.2.840.113635.100.6.2.1",
        expires_at: datetime = datetime(2099, 1, 1, tzinfo=UTC),
    ) -> None:
        root_key = ec.generate_private_key(ec.SECP384R1())
        intermediate_key = ec.generate_private_key(ec.SECP384R1())
        self.leaf_key = ec.generate_private_key(ec.SECP256R1())
        self.root_certificate_der = build_certificate(
            name="Root",
            key=root_key,
            issuer_name="Root",
            issuer_key=root_key,
            is_ca=True,
            marker_oid=None,
            expires_at=expires_at,
        )
        intermediate_der = build_certificate(
            name="Intermediate",
            key=intermediate_key,
            issuer_name="Root",
            issuer_key=root_key,
            is_ca=True,
            marker_oid=intermediate_oid,
            expires_at=expires_at,
        )
        leaf_der = build_certificate(
            name="Leaf",
            key=self.leaf_key,
            issuer_name="Intermediate",
            issuer_key=intermediate_key,
            is_ca=False,
            marker_oid=leaf_oid,
            expires_at=expires_at,
        )
        self.encoded_chain = [
            b64encode(der).decode()
            for der in (leaf_der, intermediate_der, self.root_certificate_der)
        ]

    def build_verifier(self, environments: Iterable[str] = ("Production",)) -> AppStoreVerifier:
        return AppStoreVerifier(BUNDLE_ID, self.root_certificate_der, frozenset(environments))

    def sign_claims(self, claims: dict[str, Any]) -> str:
        signed_claims = {"signedDate": to_milliseconds(datetime.now(UTC)), **claims}
        signing_key = jwt.Key.load(self.leaf_key, "ES256")
        return jwt.encode(signed_claims, signing_key, "ES256", {"x5c": self.encoded_chain})

    def sign_transaction(self, user_id: UUID, **claims: object) -> str:
        return self.sign_claims(
            {
                "transactionId": "2000000001",
                "originalTransactionId": "2000000001",
                "bundleId": BUNDLE_ID,
                "environment": "Production",
                "productId": "warmlist.pro.monthly",
                "type": "Auto-Renewable Subscription",
                "appAccountToken": str(user_id),
                "expiresDate": to_milliseconds(datetime.now(UTC) + timedelta(days=30)),
                **claims,
            }
        )

    def sign_notification(
        self, notification_type: str, notification_id: UUID | None = None, **data: object
    ) -> str:
        return self.sign_claims(
            {
                "notificationType": notification_type,
                "notificationUUID": str(notification_id or uuid4()),
                "version": "2.0",
                "data": {"bundleId": BUNDLE_ID, "environment": "Production", **data},
            }
        )
