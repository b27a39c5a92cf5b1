"""Route dependencies that several features share."""

from typing import Annotated

from fastapi import Depends, Request

from kitted.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
