"""`python -m dev.disposable`: the development server on a database that is dropped at exit."""

import os

from dev.__main__ import main
from dev.databases import create_temporary_database
from dev.settings import DevelopmentSettings
from kitted.settings import load_settings_or_exit

if __name__ == "__main__":
    server_url = load_settings_or_exit(DevelopmentSettings).database_url
    # The rest of `.env`, such as a real model's address, must not affect end-to-end tests.
    DevelopmentSettings.model_config["env_file"] = None
    with create_temporary_database(server_url) as database_url:
        os.environ["DATABASE_URL"] = database_url
        main()
