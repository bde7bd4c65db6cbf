import smtplib
import ssl
from email.message import EmailMessage
from email.utils import format_datetime

from roundwell.deliveries.models import Delivery
from roundwell.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


def build_mail(delivery: Delivery, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = delivery.payload["recipient"]
    message["Subject"] = delivery.payload["subject"]
    message["Date"] = format_datetime(delivery.created_at)
    # The same on every attempt, so that a mail server can drop a duplicate.
    message["Message-ID"] = f"<{delivery.id}@{message['From'].addresses[0].domain}>"
    message.set_content(delivery.payload["body"], cte="quoted-printable")
    return message


def connect_smtp(settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def send_mail(delivery: Delivery, settings: Settings) -> None:
    """Blocks, so it must run in a thread."""
    with connect_smtp(settings) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(build_mail(delivery, settings.mail_sender))
