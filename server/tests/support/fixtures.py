from kitted.settings import SERVER_DIRECTORY

FIXTURE_DIRECTORY = SERVER_DIRECTORY.parent / "tests" / "fixtures"
TABLES_DIRECTORY = FIXTURE_DIRECTORY / "tables"
CATALOGUE_PATH = FIXTURE_DIRECTORY / "catalogue.json"

PRODUCTION_ENVIRONMENT = {
    "JWT_SECRET": "0123456789abcdef" * 4,
    "CORS_ORIGINS": "https://kitted.example.com",
    "FORWARDED_ALLOW_IPS": "127.0.0.1",
    "SMTP_HOST": "127.0.0.1",
    "MAIL_FROM": "codes@example.com",
}
