"""Sends plain-text mail, in which nothing that a user typed can act as markup."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from http import HTTPStatus

import aiosmtplib

from gateline.core.errors import ConflictError, ServiceError
from gateline.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20


class MailDeliveryError(ServiceError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.BAD_GATEWAY, "mail_not_delivered", message)


def is_mail_configured() -> bool:
    settings = get_settings()
    return bool(settings.smtp_host and settings.smtp_sender)


def check_mail_is_configured() -> None:
    if not is_mail_configured():
        raise ConflictError("mail_not_configured", "Set SMTP_HOST and SMTP_SENDER to send mail.")


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Block until the SMTP server accepts the mail, or raise MailDeliveryError."""
    check_mail_is_configured()
    settings = get_settings()
    delivery = aiosmtplib.send(
        _build_message(str(settings.smtp_sender), recipient, subject, body),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
    try:
        asyncio.run(delivery)
    except (aiosmtplib.SMTPException, OSError) as error:
        raise MailDeliveryError(f"SMTP_HOST did not accept the mail: {error}") from error


def _build_message(sender: str, recipient: str, subject: str, body: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    # A header is one line, and the email package decodes text after "=?" as an encoded word.
    message["Subject"] = " ".join(subject.split()).replace("=?", "= ?")
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body)
    return message
