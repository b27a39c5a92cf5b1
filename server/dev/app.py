"""The application with the fakes handed in."""

import os
from pathlib import Path

from fastapi import FastAPI

from dev.fake_chat_model import FailableChatModel, FakeChatModel
from dev.fake_mailer import FakeMailer
from dev.router import router
from dev.settings import DevelopmentSettings
from kitted.assistant.completions_client import create_chat_model
from kitted.main import create_app

# Workers are separate processes, so the entry point passes the directory in the environment.
STATE_DIRECTORY_VARIABLE = "DEV_STATE_DIRECTORY"


def create_development_app() -> FastAPI:
    settings = DevelopmentSettings()
    state_directory = Path(os.environ[STATE_DIRECTORY_VARIABLE])
    chat_model = FailableChatModel(create_chat_model(settings) or FakeChatModel(), state_directory)
    app = create_app(settings, FakeMailer(state_directory), chat_model)
    app.include_router(router)
    return app
