"""The catalogue parts that the assistant may suggest, most relevant first."""

from collections.abc import Iterator
from itertools import chain, zip_longest

from kitted.assistant.schemas import BuildSummary
from kitted.catalogue.schemas import TIERS, Catalogue, Part


def get_candidates(summary: BuildSummary, catalogue: Catalogue) -> Iterator[tuple[str, Part]]:
    """Yield (tier label, part) for the build's tier and the cases, then the neighbouring tiers.

    Categories take turns, cheapest first, so that a list which is cut short covers them all.
    """
    parts_by_id = {part.id: part for part in catalogue.parts}
    own_groups: list[list[tuple[str, Part]]] = [
        [
            ("any", part)
            for part in catalogue.parts
            if part.category == "case" and part.specs.curated
        ]
    ]
    neighbour_groups: list[list[tuple[str, Part]]] = []
    for rule in catalogue.tier_rules:
        tier_distance = abs(TIERS.index(rule.tier) - TIERS.index(summary.tier))
        if tier_distance <= 1:
            groups = neighbour_groups if tier_distance else own_groups
            for part_ids in rule.candidates.values():
                groups.append([(rule.tier, parts_by_id[part_id]) for part_id in part_ids])

    seen_ids = {part.id for _, part in summary.parts if part}
    for label, part in chain(_interleave_groups(own_groups), _interleave_groups(neighbour_groups)):
        if part.id not in seen_ids:
            seen_ids.add(part.id)
            yield label, part


def _interleave_groups(groups: list[list[tuple[str, Part]]]) -> Iterator[tuple[str, Part]]:
    sorted_groups = (sorted(group, key=lambda entry: entry[1].price_pence) for group in groups)
    return filter(None, chain.from_iterable(zip_longest(*sorted_groups)))
