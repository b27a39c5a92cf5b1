import asyncio

import pytest

from kitted.catalogue import service
from kitted.catalogue.cache import CatalogueCache
from tests.catalogue.frozen_catalogue import TABLES_DIRECTORY
from tests.catalogue.imports import CPU_ID, GPU_ID, build_price_update

pytestmark = pytest.mark.anyio


async def publish_price(session_factory, price_gbp, part_id=CPU_ID):
    file = build_price_update(price_gbp, part_id)
    return await service.publish_import(session_factory, [file], "", is_confirmed=False)


async def load_prices(session_factory):
    cache = CatalogueCache(session_factory)
    await cache.reload()
    return {part.id: part.price_pence for part in cache.catalogue.parts}


@pytest.fixture(autouse=True)
async def publish_frozen_tables(session_factory):
    await service.publish_if_empty(session_factory, TABLES_DIRECTORY, "")


async def test_simultaneous_imports_keep_both_changes(session_factory):
    await asyncio.gather(
        publish_price(session_factory, "160", CPU_ID), publish_price(session_factory, "550", GPU_ID)
    )

    prices = await load_prices(session_factory)
    assert (prices[CPU_ID], prices[GPU_ID]) == (16000, 55000)


async def test_publish_if_empty_keeps_the_curators_version(session_factory):
    await publish_price(session_factory, "160")

    await service.publish_if_empty(session_factory, TABLES_DIRECTORY, "")

    assert (await load_prices(session_factory))[CPU_ID] == 16000


async def test_earlier_content_can_be_published_again_on_the_same_day(session_factory):
    await publish_price(session_factory, "160")

    await publish_price(session_factory, "157.99")

    assert (await load_prices(session_factory))[CPU_ID] == 15799


async def test_import_after_a_restore_builds_on_the_restored_tables(session_factory):
    report = await publish_price(session_factory, "160")
    await service.restore_version(session_factory, report.previous_version)

    await publish_price(session_factory, "550", GPU_ID)

    prices = await load_prices(session_factory)
    assert (prices[CPU_ID], prices[GPU_ID]) == (15799, 55000)
