from datetime import UTC, datetime, timedelta

import pytest
from passlib.hash import pbkdf2_sha256

from kitted.accounts.mailer import MailError
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    get_error,
    get_wrong_code,
    request_code,
    run_in_parallel,
    sign_in,
    verify_code,
)

INVALID_CODE = (401, "invalid_code")
UNUSABLE_CODE = (401, "unusable_code")


def use_attempts(client, code, attempt_count):
    for _ in range(attempt_count):
        verify_code(client, get_wrong_code(code))


def test_verify_returns_a_session_of_30_days(client, time_machine):
    time_machine.move_to(datetime(2026, 3, 1, 9, 30, tzinfo=UTC), tick=False)

    session = verify_code(client, request_code(client)).json()

    assert session.keys() == {"userId", "email", "accessToken", "expiresAt"}
    assert (session["email"], session["expiresAt"]) == (EMAIL, "2026-03-31T09:30:00.000Z")


def test_email_is_trimmed_and_lower_cased(client, mailer):
    client.post("/auth/request", json={"email": "  Sam@Example.COM "})

    assert list(mailer.codes_by_email) == ["sam@example.com"]


def test_second_sign_in_returns_the_same_user(client):
    first, second = (verify_code(client, request_code(client)).json() for _ in range(2))

    assert first["userId"] == second["userId"]


def test_request_answers_alike_for_known_and_unknown_emails(client):
    sign_in(client, EMAIL)

    responses = [
        client.post("/auth/request", json={"email": email}) for email in (EMAIL, OTHER_EMAIL)
    ]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_code_is_stored_as_a_hash(client, database):
    code = request_code(client)

    (code_hash,) = database.execute("SELECT code_hash FROM sign_in_codes").fetchone()

    assert pbkdf2_sha256.verify(code, code_hash)


def test_verify_rejects_wrong_code(client):
    assert get_error(verify_code(client, get_wrong_code(request_code(client)))) == INVALID_CODE


def test_verify_rejects_code_of_another_email(client):
    assert get_error(verify_code(client, request_code(client), OTHER_EMAIL)) == UNUSABLE_CODE


def test_code_works_once(client):
    code = request_code(client)

    assert [verify_code(client, code).status_code for _ in range(2)] == [200, 401]


def test_code_works_once_for_parallel_requests(client):
    code = request_code(client)

    statuses = run_in_parallel(lambda: verify_code(client, code).status_code, 5)

    assert sorted(statuses) == [200, 401, 401, 401, 401]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_10_minutes(client, time_machine, age_seconds, expected_status):
    time_machine.move_to(datetime.now(UTC), tick=False)
    code = request_code(client)

    time_machine.shift(timedelta(seconds=age_seconds))

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failed_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, failed_count, expected_status):
    code = request_code(client)
    use_attempts(client, code, failed_count)

    assert verify_code(client, code).status_code == expected_status


def test_last_wrong_attempt_reports_the_code_as_unusable(client):
    wrong_code = get_wrong_code(request_code(client))

    errors = [get_error(verify_code(client, wrong_code)) for _ in range(6)]

    assert errors == [INVALID_CODE] * 4 + [UNUSABLE_CODE] * 2


def test_50_parallel_guesses_use_five_attempts(client, monkeypatch):
    wrong_code = get_wrong_code(request_code(client))
    compared_codes = []
    monkeypatch.setattr(pbkdf2_sha256, "verify", lambda code, _: compared_codes.append(code))

    statuses = run_in_parallel(lambda: verify_code(client, wrong_code).status_code, 50)

    assert (set(statuses), len(compared_codes)) == ({401}, 5)


@pytest.mark.parametrize(("index", "expected_status"), [(0, 401), (1, 200), (3, 200)])
def test_three_newest_codes_are_valid(client, index, expected_status):
    codes = [request_code(client) for _ in range(4)]

    assert verify_code(client, codes[index]).status_code == expected_status


def test_valid_codes_share_the_attempts(client):
    older_code, newer_code = request_code(client), request_code(client)
    use_attempts(client, newer_code, 5)

    assert get_error(verify_code(client, older_code)) == UNUSABLE_CODE


def test_new_request_grants_new_attempts(client):
    use_attempts(client, request_code(client), 5)

    assert verify_code(client, request_code(client)).status_code == 200


def test_sign_in_consumes_every_code(client):
    older_code, newer_code = request_code(client), request_code(client)
    verify_code(client, older_code)

    assert get_error(verify_code(client, newer_code)) == UNUSABLE_CODE


def test_mail_failure_gives_503(client, mailer):
    mailer.error = MailError("refused")

    response = client.post("/auth/request", json={"email": EMAIL})

    assert get_error(response) == (503, "mail_unavailable")


def test_mail_failure_grants_no_attempts(client, mailer):
    code = request_code(client)
    use_attempts(client, code, 5)
    mailer.error = MailError("refused")
    client.post("/auth/request", json={"email": EMAIL})

    assert get_error(verify_code(client, code)) == UNUSABLE_CODE
