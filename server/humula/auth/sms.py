"""Text messages, sent through the mail-to-SMS gateway."""

import logging
import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from humula.auth.errors import SmsUnavailableError
from humula.core.settings import Settings, get_settings

logger = logging.getLogger(__name__)


class GatewayConnection(Connection):
    """Adds the timeout and the certificate check that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        timeout = settings.mail_timeout_seconds
        if settings.mail_security == "tls":
            host: smtplib.SMTP = smtplib.SMTP_SSL(
                *address, timeout=timeout, context=ssl.create_default_context()
            )
        else:
            host = smtplib.SMTP(*address, timeout=timeout)
        if settings.mail_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def configure_sms(app: Flask, settings: Settings) -> None:
    app.config.update(MAIL_DEFAULT_SENDER=settings.mail_sender)
    Mail(app)


def send_sms(phone: str, text: str) -> None:
    """Send `text` to the E.164 number `phone`, or raise `SmsUnavailableError`."""
    settings = get_settings()
    template = settings.sms_address_template.get_secret_value()
    recipient = template.format(phone=phone, digits=phone.removeprefix("+"))
    try:
        with GatewayConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(settings.sms_subject, recipients=[recipient], body=text))
    except OSError as error:
        # The error's text can quote the recipient address, which may hold the gateway's key.
        logger.error("The mail-to-SMS gateway failed: %s", type(error).__name__)
        raise SmsUnavailableError from None
