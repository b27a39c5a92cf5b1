"""Turns valid tables into a catalogue version."""

import hashlib
import json
from dataclasses import dataclass
from datetime import datetime
from urllib.parse import parse_qsl, urlencode, urlsplit

from pydantic import TypeAdapter

from kitted.catalogue.cells import convert_to_pence
from kitted.catalogue.export import format_csv_tables
from kitted.catalogue.framerates import derive_benchmarks
from kitted.catalogue.rows import GameRow, PriceRow, TierCandidateRow, TierRow
from kitted.catalogue.schemas import CANDIDATE_CATEGORIES, TIERS, Catalogue, Game, Part, TierRule
from kitted.catalogue.tables import Tables, get_parts_by_id, get_rows

VERSION_HASH_LENGTH = 10
PARTS_ADAPTER: TypeAdapter[list[Part]] = TypeAdapter(list[Part])


@dataclass(frozen=True)
class Publication:
    """`content_hash` covers the source tables and the catalogue, without version and date."""

    catalogue: Catalogue
    source_tables: dict[str, str]
    content_hash: str


def build_publication(tables: Tables, affiliate_query: str, published_at: datetime) -> Publication:
    tier_rules = build_tier_rules(tables)
    benchmarks, conditions = derive_benchmarks(tables, tier_rules)
    measured_game_ids = {benchmark.game_id for benchmark in benchmarks}
    catalogue = Catalogue(
        version="",
        published_at=published_at,
        parts=build_parts(tables, affiliate_query),
        tier_rules=tier_rules,
        games=[
            Game(**game.model_dump(), has_benchmarks=game.id in measured_game_ids)
            for game in get_rows(tables, GameRow)
        ],
        benchmarks=benchmarks,
        benchmark_conditions=conditions,
    )
    source_tables = format_csv_tables(tables)
    digest = hashlib.sha256(json.dumps(source_tables).encode())
    digest.update(catalogue.model_dump_json(exclude={"version", "published_at"}).encode())
    catalogue.version = f"{published_at:%Y-%m-%d}-{digest.hexdigest()[:VERSION_HASH_LENGTH]}"
    return Publication(catalogue, source_tables, digest.hexdigest())


def build_parts(tables: Tables, affiliate_query: str) -> list[Part]:
    prices = {price.part_id: price for price in get_rows(tables, PriceRow)}
    return PARTS_ADAPTER.validate_python(
        {
            "id": part.id,
            "name": part.name,
            "category": part.category,
            "specs": part.model_dump(exclude={"id", "name"}),
            "price_pence": convert_to_pence(prices[part.id].price_gbp),
            "price_checked_on": prices[part.id].checked_on,
            "retailer_name": prices[part.id].retailer_name,
            "affiliate_url": add_affiliate_query(prices[part.id].url, affiliate_query),
        }
        for part in get_parts_by_id(tables).values()
    )


def add_affiliate_query(url: str, affiliate_query: str) -> str:
    """Append the affiliate parameters, replacing any of the same name in a pasted link."""
    affiliate_parameters = dict(parse_qsl(affiliate_query.lstrip("?")))
    if not affiliate_parameters:
        return url
    components = urlsplit(url)
    kept_parameters = [
        parameter
        for parameter in components.query.split("&")
        if parameter and parameter.partition("=")[0] not in affiliate_parameters
    ]
    query = "&".join([*kept_parameters, urlencode(affiliate_parameters)])
    return components._replace(query=query).geturl()


def build_tier_rules(tables: Tables) -> list[TierRule]:
    parts_by_id = get_parts_by_id(tables)
    candidates = get_rows(tables, TierCandidateRow)
    return [
        TierRule(
            tier=row.tier,
            min_price_pence=convert_to_pence(row.min_price_gbp),
            target_resolution=row.target_resolution,
            description=row.description,
            apu_id=row.apu_id,
            candidates={
                category: [
                    candidate.part_id
                    for candidate in candidates
                    if candidate.tier == row.tier
                    and parts_by_id[candidate.part_id].category == category
                ]
                for category in CANDIDATE_CATEGORIES
            },
        )
        for row in sorted(get_rows(tables, TierRow), key=lambda row: TIERS.index(row.tier))
    ]
