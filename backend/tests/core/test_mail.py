import pytest

from gateline.core.mail import MailDeliveryError, send_mail
from tests.job_fixtures import set_settings
from tests.servers import find_free_port

RECIPIENT = "organizer@example.org"


def test_mail_keeps_non_ascii_text(inbox):
    send_mail(RECIPIENT, "Fête 東京", "Zoë Müller")

    [message] = inbox.messages
    assert (message["Subject"], message.get_content().strip()) == ("Fête 東京", "Zoë Müller")


@pytest.mark.parametrize("subject", ["Fair\r\nX-Extra: 1", "=?utf-8?q?Fair=0AX-Extra:_1?="])
def test_subject_cannot_add_header(inbox, subject):
    send_mail(RECIPIENT, subject, "Body")

    [message] = inbox.messages
    assert "X-Extra" in message["Subject"]
    assert "X-Extra" not in message


def test_mail_is_not_sent_unencrypted_by_default(inbox, monkeypatch):
    set_settings(monkeypatch, SMTP_SECURITY="")

    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        send_mail(RECIPIENT, "Subject", "Body")


def test_unreachable_server_raises_delivery_error(inbox, monkeypatch):
    set_settings(monkeypatch, SMTP_PORT=find_free_port())

    with pytest.raises(MailDeliveryError):
        send_mail(RECIPIENT, "Subject", "Body")
