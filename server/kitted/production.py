"""The production entry point: `python -m kitted.production`."""

from fastapi import FastAPI

from kitted.accounts.mailer import SmtpMailer
from kitted.assistant.completions_client import create_chat_model
from kitted.main import create_app
from kitted.serving import run_server
from kitted.settings import ProductionSettings, load_settings_or_exit


def create_production_app() -> FastAPI:
    settings = load_settings_or_exit(ProductionSettings)
    return create_app(settings, SmtpMailer(settings), create_chat_model(settings))


if __name__ == "__main__":
    run_server("kitted.production:create_production_app", load_settings_or_exit(ProductionSettings))
