from concurrent.futures import ThreadPoolExecutor
from unittest.mock import ANY

import pytest

from dev.factories import CREATED_AT, create_build, create_tombstone
from kitted.builds.schemas import BuildPage
from tests.support.api import (
    OTHER_EMAIL,
    get_error,
    get_page,
    put_build,
    request_code,
    run_in_parallel,
    sign_in,
    verify_code,
)

EARLIER = "2026-01-01T11:59:59.999Z"
LATER = "2026-01-01T12:00:00.001Z"
LATEST = "9999-12-31T23:59:59.999Z"


def get_names(page):
    return [build["name"] for build in page["builds"]]


@pytest.fixture
def build(client, headers):
    """A build that the signed-in user has stored."""
    build = create_build()
    put_build(client, headers, build).raise_for_status()
    return build


def test_build_round_trips_unchanged(client, headers, build):
    assert get_page(client, headers)["builds"] == [build | {"ownerId": ANY}]


def test_page_matches_its_schema(client, headers, build):
    put_build(client, headers, create_tombstone(create_build()["id"], LATER))

    page = BuildPage.model_validate(get_page(client, headers))

    assert [record.deleted for record in page.builds] == [False, True]


def test_custom_game_and_missing_gpu_round_trip(client, headers):
    game = {"id": "custom-1", "name": "Test Arena", "isCustom": True}
    build = create_build(games=[game | dict.fromkeys(["genre", "icon", "color"])])
    build["parts"]["gpu"] = build["partIds"]["gpu"] = None

    assert put_build(client, headers, build).json() == build | {"ownerId": ANY}


def test_owner_comes_from_the_token_and_sync_state_is_dropped(client, headers):
    user_id = verify_code(client, request_code(client)).json()["userId"]

    stored = put_build(client, headers, create_build(ownerId="other", syncState="pending")).json()

    assert (stored["ownerId"], "syncState" in stored) == (user_id, False)


@pytest.mark.parametrize(
    ("updated_at", "expected_name"),
    [(EARLIER, "Desk rig"), (CREATED_AT, "Desk rig"), (LATER, "Edited"), (LATEST, "Edited")],
)
def test_only_a_later_record_replaces_the_stored_one(
    client, headers, build, updated_at, expected_name
):
    response = put_build(client, headers, build | {"name": "Edited", "updatedAt": updated_at})

    assert [response.json()["name"]] == get_names(get_page(client, headers)) == [expected_name]


def test_tombstone_keeps_no_content(client, headers, build):
    tombstone = create_tombstone(build["id"], LATER)

    put_build(client, headers, build | tombstone)

    assert get_page(client, headers)["builds"] == [tombstone | {"ownerId": ANY}]


def test_earlier_edit_does_not_revive_a_tombstone(client, headers, build):
    put_build(client, headers, create_tombstone(build["id"], LATER))

    assert put_build(client, headers, build).json()["deleted"] is True


def test_cursor_returns_a_late_upload_with_an_old_timestamp(client, headers, build):
    cursor = get_page(client, headers)["cursor"]

    put_build(client, headers, create_build(name="Offline edit", updatedAt=EARLIER))

    assert get_names(get_page(client, headers, cursor)) == ["Offline edit"]


def test_repeated_put_does_not_advance_the_cursor(client, headers, build):
    cursor = get_page(client, headers)["cursor"]

    put_build(client, headers, build)

    assert get_page(client, headers, cursor) == {"builds": [], "cursor": cursor, "hasMore": False}


def test_pages_cover_every_build_once(create_client, headers):
    client = create_client(builds_page_size=2)
    for name in "abcd":
        put_build(client, headers, create_build(name=name))

    first = get_page(client, headers)
    second = get_page(client, headers, first["cursor"])

    assert (get_names(first), first["hasMore"]) == (["a", "b"], True)
    assert (get_names(second), second["hasMore"]) == (["c", "d"], False)


def test_concurrent_writers_never_make_a_cursor_skip_a_row(create_client, headers, database):
    workers = [create_client(), create_client()]
    builds = [create_build() for _ in range(120)]
    # Random delays before commit would reorder the commits if the user's row were not locked.
    database.execute("""
        CREATE FUNCTION delay_write() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN PERFORM pg_sleep(random() * 0.02); RETURN NULL; END';
        CREATE TRIGGER delay AFTER INSERT ON builds FOR EACH ROW EXECUTE FUNCTION delay_write()
    """)
    pulled_ids, cursor, is_writing = [], 0, True
    try:
        with ThreadPoolExecutor(8) as executor:
            writes = [
                executor.submit(put_build, workers[index % 2], headers, build)
                for index, build in enumerate(builds)
            ]
            while is_writing:
                is_writing = not all(write.done() for write in writes)
                page = get_page(workers[0], headers, cursor)
                pulled_ids += [build["id"] for build in page["builds"]]
                cursor = page["cursor"]
    finally:
        database.execute("DROP FUNCTION delay_write CASCADE")

    assert sorted(pulled_ids) == sorted(build["id"] for build in builds)


def test_user_cannot_read_another_users_build(client, build):
    assert get_page(client, sign_in(client, OTHER_EMAIL))["builds"] == []


def test_earlier_put_does_not_reveal_another_users_build(client, build):
    upload = build | {"name": "Mine", "updatedAt": EARLIER}

    assert put_build(client, sign_in(client, OTHER_EMAIL), upload).json()["name"] == "Mine"


def test_user_cannot_overwrite_another_users_build(client, headers, build):
    put_build(client, sign_in(client, OTHER_EMAIL), create_tombstone(build["id"], LATER))

    assert get_names(get_page(client, headers)) == ["Desk rig"]


class TestBuildLimit:
    @pytest.fixture
    def client(self, create_client):
        return create_client(max_builds_per_account=1)

    def test_rejects_a_new_build(self, client, headers, build):
        response = put_build(client, headers, create_build(name="Second"))

        assert get_error(response) == (409, "build_limit_reached")
        assert get_names(get_page(client, headers)) == ["Desk rig"]

    def test_allows_an_edit(self, client, headers, build):
        assert put_build(client, headers, build | {"updatedAt": LATER}).status_code == 200

    def test_does_not_count_tombstones(self, client, headers, build):
        put_build(client, headers, create_tombstone(build["id"], LATER))

        assert put_build(client, headers, create_build()).status_code == 200

    def test_rejects_a_revived_build(self, client, headers, build):
        deleted_build = create_build(updatedAt=LATEST)
        put_build(client, headers, create_tombstone(deleted_build["id"], LATER)).raise_for_status()

        assert put_build(client, headers, deleted_build).status_code == 409

    def test_holds_for_parallel_requests(self, client, headers):
        responses = run_in_parallel(lambda: put_build(client, headers, create_build()), 10)

        assert sorted(response.status_code for response in responses) == [200] + [409] * 9
