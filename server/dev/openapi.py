"""`python -m dev.openapi [--check]`: write `openapi.json`, or check that it is current."""

import json
import sys
from pathlib import Path

import typer

from dev.fake_mailer import FakeMailer
from kitted.main import create_app
from kitted.settings import SERVER_DIRECTORY, Settings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def generate_openapi() -> str:
    # The app is never started. Any curator token adds the curator's routes.
    app = create_app(Settings(curator_token="unused"), FakeMailer(Path()), None)
    return json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"


def main(should_check: bool = typer.Option(False, "--check", help="Write nothing.")) -> None:
    if not should_check:
        OPENAPI_PATH.write_text(generate_openapi(), encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != generate_openapi():
        sys.exit("openapi.json is out of date: run `python -m dev.openapi` in server/")


if __name__ == "__main__":
    typer.run(main)
