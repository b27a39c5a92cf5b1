"""The application factory. An entry point hands in the mailer and the chat model."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from kitted.accounts.mailer import Mailer
from kitted.accounts.router import router as accounts_router
from kitted.assistant.chat_model import ChatModel
from kitted.assistant.router import router as assistant_router
from kitted.body_limit import BodyLimitMiddleware
from kitted.builds.router import router as builds_router
from kitted.catalogue.cache import CatalogueCache
from kitted.catalogue.curator_router import router as curator_router
from kitted.catalogue.router import router as catalogue_router
from kitted.database import create_database_engine, create_session_factory
from kitted.error_handlers import add_error_handlers
from kitted.errors import ErrorBody
from kitted.health import router as health_router
from kitted.jobs import create_scheduler
from kitted.live.hub import LiveHub
from kitted.live.listener import EventListener
from kitted.live.router import router as live_router
from kitted.settings import Settings


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    listener = EventListener(state.settings.database_url, state.live_hub, state.catalogue_cache)
    scheduler = create_scheduler(state.session_factory)
    scheduler.start()
    async with listener.run_in_background():
        yield
    scheduler.shutdown()
    await state.engine.dispose()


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
    app.state.catalogue_cache = CatalogueCache(app.state.session_factory)
    app.state.live_hub = LiveHub()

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

    # Routes are matched in order, so the most requested come first.
    app.include_router(catalogue_router)
    app.include_router(builds_router)
    app.include_router(accounts_router)
    app.include_router(assistant_router)
    app.include_router(live_router)
    app.include_router(health_router)
    if settings.curator_token:
        app.include_router(curator_router)
    return app
