import email

import pytest

from dev.processes import find_free_port
from kitted.accounts.mailer import MailError, SmtpMailer
from kitted.settings import ProductionSettings
from tests.support.api import EMAIL
from tests.support.fixtures import PRODUCTION_ENVIRONMENT
from tests.support.smtp import run_smtp_server

pytestmark = pytest.mark.anyio


@pytest.fixture
def smtp_server(request, tmp_path):
    with run_smtp_server(getattr(request, "param", "starttls"), tmp_path) as server:
        yield server


def create_mailer(smtp_server, **overrides):
    environment = PRODUCTION_ENVIRONMENT | smtp_server.environment
    values = {name.lower(): value for name, value in environment.items()}
    return SmtpMailer(ProductionSettings(**values | overrides))


@pytest.mark.parametrize("smtp_server", ["starttls", "tls"], indirect=True)
async def test_delivers_the_code_over_tls(smtp_server):
    await create_mailer(smtp_server).send_sign_in_code(EMAIL, "012345")

    delivery = smtp_server.read_delivery()
    message = email.message_from_string(delivery["data"])
    assert (delivery["recipients"], delivery["isSecure"]) == ([EMAIL], True)
    assert (message["From"], message["To"]) == ("Kitted <codes@example.com>", EMAIL)
    assert "012345" in message.get_payload()


@pytest.mark.parametrize(
    "address", ["o'neil+pc@example.com", "zoë@example.com", "=?utf-8?q?a=0d=0ab?=@example.com"]
)
async def test_delivers_to_exactly_the_given_address(smtp_server, address):
    await create_mailer(smtp_server).send_sign_in_code(address, "012345")

    assert smtp_server.read_delivery()["recipients"] == [address]


@pytest.mark.parametrize("smtp_server", ["none"], indirect=True)
async def test_refuses_a_server_without_tls(smtp_server):
    with pytest.raises(MailError, match="SMTPNotSupportedError"):
        await create_mailer(smtp_server).send_sign_in_code(EMAIL, "012345")


async def test_refuses_an_untrusted_certificate(smtp_server):
    with pytest.raises(MailError, match="CERTIFICATE_VERIFY_FAILED"):
        await create_mailer(smtp_server, smtp_ca_file=None).send_sign_in_code(EMAIL, "012345")


async def test_reports_a_rejected_password(smtp_server):
    with pytest.raises(MailError, match="SMTPAuthenticationError 535"):
        await create_mailer(smtp_server, smtp_password="wrong").send_sign_in_code(EMAIL, "012345")


async def test_reports_an_unreachable_server(smtp_server):
    mailer = create_mailer(smtp_server, smtp_port=find_free_port())

    with pytest.raises(MailError, match="refused"):
        await mailer.send_sign_in_code(EMAIL, "012345")
