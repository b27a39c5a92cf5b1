"""The frozen tables, and their publication, which the app's tests read.

After a change to the tables or to publication, regenerate tests/fixtures/catalogue.json with
`python -m tests.catalogue.frozen_catalogue` in server/.
"""

from datetime import UTC, datetime
from pathlib import Path

from kitted.catalogue.files import load_directory
from kitted.catalogue.merging import merge_import
from kitted.catalogue.publication import build_publication

FIXTURES_DIRECTORY = Path(__file__).resolve().parents[3] / "tests" / "fixtures"
TABLES_DIRECTORY = FIXTURES_DIRECTORY / "tables"
CATALOGUE_PATH = FIXTURES_DIRECTORY / "catalogue.json"
PUBLISHED_AT = datetime(2026, 10, 28, 9, tzinfo=UTC)


def build_frozen_publication():
    tables = merge_import(load_directory(TABLES_DIRECTORY), {}, PUBLISHED_AT.date()).tables
    return build_publication(tables, affiliate_query="", published_at=PUBLISHED_AT)


if __name__ == "__main__":
    CATALOGUE_PATH.write_text(build_frozen_publication().catalogue.model_dump_json(), "utf-8")
