"""The app's registration with the stand-in."""

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

APPLE_CLIENT_ID = "test.humula.sign-in"
APPLE_TEAM_ID = "DEVTEAM000"
GOOGLE_CLIENT_ID = "humula.apps.test"

# Derived from a constant, so that every process of a stack has the same key.
APPLE_PRIVATE_KEY = ec.derive_private_key(1, ec.SECP256R1())


def build_provider_environment(stand_in_url: str) -> dict[str, str]:
    key_pem = APPLE_PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return {
        "SIGN_IN_RETURN_URL": f"{stand_in_url}/return",
        "APPLE_URL": f"{stand_in_url}/apple",
        "APPLE_CLIENT_ID": APPLE_CLIENT_ID,
        "APPLE_TEAM_ID": APPLE_TEAM_ID,
        "APPLE_KEY_ID": "DEVKEY0000",
        "APPLE_PRIVATE_KEY": key_pem.decode(),
        "GOOGLE_AUTHORIZATION_URL": f"{stand_in_url}/google/auth/authorize",
        "GOOGLE_KEYS_URL": f"{stand_in_url}/google/auth/keys",
        "GOOGLE_CLIENT_ID": GOOGLE_CLIENT_ID,
    }
