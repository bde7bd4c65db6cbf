import ssl
import subprocess
from uuid import uuid4

import pytest
from pydantic import SecretStr

from roundwell.deliveries.models import Delivery
from roundwell.deliveries.service import enqueue_mail
from tests.support.smtp import PASSWORD, USERNAME, serve_smtp

CREATE_CERTIFICATE = (
    "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 "
    "-subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
)


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """The server's side of a self-signed certificate that this process trusts."""
    subprocess.run(CREATE_CERTIFICATE.split(), cwd=tmp_path, check=True, capture_output=True)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return context


@pytest.fixture
def send_secured_mail(tls_context, run_service, send_deliveries, list_rows, clock):
    """Return the number of messages that the server took, and the delivery's error."""

    async def send(password=PASSWORD):
        mail = {"recipient": "accounts@linden.example", "subject": "Request", "body": "Text"}
        await run_service(enqueue_mail, subject_id=uuid4(), now=clock.now, **mail)
        login = {"smtp_username": USERNAME, "smtp_password": SecretStr(password)}
        async with serve_smtp(tls_context) as (smtp_settings, messages):
            await send_deliveries(**smtp_settings | login | {"smtp_security": "starttls"})
        [delivery] = await list_rows(Delivery)
        return len(messages), delivery.last_error

    return send


async def test_mail_is_sent_after_starttls_and_a_login(send_secured_mail):
    assert await send_secured_mail() == (1, None)


async def test_wrong_password_fails_the_attempt(send_secured_mail):
    assert await send_secured_mail(password="wrong") == (0, "SMTPAuthenticationError")


async def test_mail_is_withheld_from_a_server_with_an_untrusted_certificate(
    send_secured_mail, monkeypatch
):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert await send_secured_mail() == (0, "SSLCertVerificationError")
