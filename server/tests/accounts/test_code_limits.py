from datetime import UTC, datetime, timedelta

import pytest
from fastapi import Request

from kitted.accounts.mailer import MailError
from kitted.rate_limit import get_client_address
from tests.support.api import EMAIL, get_error, run_in_parallel, sign_in


def post_request(client, email=EMAIL):
    return client.post("/auth/request", json={"email": email})


def get_statuses(client, request_count):
    return [post_request(client).status_code for _ in range(request_count)]


def test_sixth_request_in_an_hour_gets_429_with_retry_after(client, time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)
    get_statuses(client, 5)
    time_machine.shift(timedelta(minutes=20))

    response = post_request(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "2400"


def test_email_gets_ten_codes_a_day(client, time_machine):
    statuses = []
    for _ in range(3):
        statuses += get_statuses(client, 6)
        time_machine.move_to(datetime.now(UTC) + timedelta(minutes=61))

    assert statuses == ([204] * 5 + [429]) * 2 + [429] * 6


def test_address_limit_covers_every_email(create_client):
    client = create_client(code_requests_per_ip_per_hour=2)

    statuses = [post_request(client, f"user{index}@example.com").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


def test_limit_holds_across_workers(create_client):
    get_statuses(create_client(), 5)

    assert post_request(create_client()).status_code == 429


def test_limit_holds_for_parallel_requests(client):
    statuses = run_in_parallel(lambda: post_request(client).status_code, 20)

    assert sorted(statuses) == [204] * 5 + [429] * 15


def test_sign_in_resets_the_email_counters(client):
    get_statuses(client, 4)
    sign_in(client)

    assert get_statuses(client, 5) == [204] * 5


def test_mail_failure_is_not_counted(client, mailer):
    mailer.error = MailError("refused")
    get_statuses(client, 5)
    mailer.error = None

    assert get_statuses(client, 6) == [204] * 5 + [429]


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_address_identifies_one_subscriber(host, expected_address):
    request = Request({"type": "http", "client": (host, 50000)})

    assert get_client_address(request) == expected_address
