"""The application factory. An entry point hands in the mailer and the chat model."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from kitted import health
from kitted.accounts.mailer import Mailer
from kitted.assistant.chat_model import ChatModel
from kitted.body_limit import BodyLimitMiddleware
from kitted.database import create_database_engine, create_session_factory
from kitted.error_handlers import add_error_handlers
from kitted.errors import ErrorBody
from kitted.settings import Settings


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.engine.dispose()


def create_app(settings: Settings, mailer: Mailer, chat_model: ChatModel | None) -> FastAPI:
    app = FastAPI(
        title="Kitted API",
        lifespan=run_background_services,
        responses={"default": {"model": ErrorBody, "description": "Any 4xx or 5xx response"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # These pages load their scripts from a third party's CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.chat_model = chat_model
    app.state.engine = create_database_engine(settings.database_url, settings.database_pool_size)
    app.state.session_factory = create_session_factory(app.state.engine)

    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes=settings.max_body_bytes)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_origin_regex=settings.cors_origin_regex,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )

    app.include_router(health.router)
    return app
