"""Delivery of sign-in codes."""

import asyncio
import smtplib
import ssl
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from kitted.accounts.codes import CODE_LIFETIME_MINUTES
from kitted.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 10


class MailError(Exception):
    """The mail was not accepted for delivery. The message is safe to log."""


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str) -> None:
        """Send `code` to `email`, or raise `MailError`."""


@dataclass(frozen=True)
class SmtpMailer:
    """Sends over TLS only, and verifies the server's certificate."""

    settings: ProductionSettings

    async def send_sign_in_code(self, email: str, code: str) -> None:
        try:
            await asyncio.to_thread(self._send_message, self._create_message(email, code), email)
        except smtplib.SMTPException as error:
            # The server's reply can quote the message, so only its status is kept.
            status = getattr(error, "smtp_code", "")
            raise MailError(f"{type(error).__name__} {status}".strip()) from None
        except OSError as error:
            raise MailError(f"{self.settings.smtp_host}: {error}") from None

    def _create_message(self, email: str, code: str) -> EmailMessage:
        sender = Address("Kitted", addr_spec=self.settings.mail_from)
        username, _, domain = email.rpartition("@")
        message = EmailMessage()
        message["From"] = sender
        message["To"] = Address(username=username, domain=domain)
        message["Subject"] = f"{code} is your Kitted sign-in code"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message.set_content(
            f"Your Kitted sign-in code is {code}.\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        )
        return message

    def _send_message(self, message: EmailMessage, recipient: str) -> None:
        settings = self.settings
        context = ssl.create_default_context(cafile=settings.smtp_ca_file)
        address = (settings.smtp_host, settings.smtp_port)
        connection = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if settings.smtp_security == "tls"
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        with connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message, to_addrs=[recipient])
