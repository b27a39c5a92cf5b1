from pydantic import DirectoryPath, SecretStr

from kitted.settings import STARTER_TABLES_DIRECTORY, Settings


class DevelopmentSettings(Settings):
    # Every interface, so that a phone on the same network can reach the API.
    host: str = "0.0.0.0"
    # Constant, so that sessions survive a restart. Production rejects it as weak.
    jwt_secret: SecretStr = SecretStr("kitted-" * 5)
    cors_origin_regex: str | None = r"https?://(localhost|127\.0\.0\.1)(:[0-9]+)?"
    catalogue_directory: DirectoryPath = STARTER_TABLES_DIRECTORY
