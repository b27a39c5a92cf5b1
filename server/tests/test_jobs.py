from datetime import UTC, datetime, timedelta

import pytest

from kitted.jobs import create_scheduler, purge_expired_rows
from tests.support.api import OTHER_EMAIL, count_rows, request_code, sign_in


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [
        (timedelta(minutes=9), [1, 3, 1]),
        (timedelta(minutes=11), [0, 3, 1]),
        (timedelta(hours=2), [0, 1, 1]),
        (timedelta(days=31), [0, 0, 0]),
    ],
)
def test_purge_deletes_only_expired_rows(client, database, time_machine, age, expected_counts):
    sign_in(client)
    request_code(client, OTHER_EMAIL)
    time_machine.move_to(datetime.now(UTC) + age)

    client.portal.call(purge_expired_rows, client.app.state.session_factory)

    table_names = ["sign_in_codes", "rate_limit_counters", "user_sessions"]
    assert [count_rows(database, name) for name in table_names] == expected_counts


def test_scheduler_purges_every_10_minutes(client):
    (job,) = create_scheduler(client.app.state.session_factory).get_jobs()

    assert (job.func, job.trigger.interval) == (purge_expired_rows, timedelta(minutes=10))
