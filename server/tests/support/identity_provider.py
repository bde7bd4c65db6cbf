"""A loopback OpenID Connect provider that serves its metadata and keys and signs ID tokens."""

import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from uuid import uuid4

from joserfc import jwt
from joserfc.jwk import ECKey

NONCE = "nonce-of-the-request"


def generate_signing_key(key_id="first"):
    return ECKey.generate_key("P-256", {"kid": key_id})


class DocumentHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_response(200)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.build_documents()[self.path]).encode())

    def log_message(self, *_arguments):
        pass


class IdentityProviderServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), DocumentHandler)
        self.issuer = f"http://127.0.0.1:{self.server_port}"
        self.key = generate_signing_key()

    def build_documents(self):
        return {
            "/.well-known/openid-configuration": {
                "issuer": self.issuer,
                "jwks_uri": f"{self.issuer}/keys",
                # Some real providers list "none" too.
                "id_token_signing_alg_values_supported": ["ES256", "HS256", "none"],
            },
            "/keys": {"keys": [self.key.as_dict(private=False)]},
        }

    def build_claims(self, subject, **overrides):
        now = int(time.time())
        claims = {
            "iss": self.issuer,
            "aud": "roundwell-app",
            "sub": subject,
            "nonce": NONCE,
            "jti": str(uuid4()),
            "iat": now,
            "exp": now + 600,
            "auth_time": now,
        }
        return {name: value for name, value in (claims | overrides).items() if value is not None}

    def issue_token(self, subject, *, key=None, **overrides):
        key = key or self.key
        header = {"alg": "ES256", "kid": key.kid}
        return jwt.encode(header, self.build_claims(subject, **overrides), key)
