"""The fake chat model's replies. `build` is the JSON from `describe_build`, parsed."""

import math
import re
from typing import Any

BuildData = dict[str, Any]

SAMPLE_NOTICE = "_Sample reply: no AI model is connected._"
EXTRAS_SECTION = "**What else you\N{RIGHT SINGLE QUOTATION MARK}ll need**"


def get_part_name(build: BuildData, category: str) -> str:
    return f"**{build['parts'][category]['name']}**"


def list_power_figures(build: BuildData) -> str:
    power = build["checks"]["power"]
    return (
        f"- The parts draw about **{power['drawW']:.0f} W** under load.\n"
        f"- With half as much again in reserve, they need **{math.ceil(power['requiredW'])} W**.\n"
        f"- The power supply gives **{power['psuW']:.0f} W**."
    )


def describe_power(build: BuildData) -> str:
    is_passed = build["checks"]["power"]["isPassed"]
    verdict = "is big enough" if is_passed else "does not pass the power check"
    heading = f"Your power supply, the {get_part_name(build, 'psu')}, {verdict}."
    return f"{heading}\n\n{list_power_figures(build)}"


def list_framerates(build: BuildData) -> str:
    lines = [
        f"- {row['game']}: "
        + ("no benchmark data" if row["fps"] is None else f"**~{row['fps']} fps**")
        for row in build["framerates"]
    ]
    heading = f"Here is what to expect at {build['resolution']}:"
    return "\n".join([heading, "", *lines])


def describe_framerates(build: BuildData) -> str:
    return f"{list_framerates(build)}\n\nAround 60 fps feels smooth in most games."


def describe_fit(build: BuildData) -> str:
    case_fit = build["checks"]["caseFit"]
    lines = [
        f"- The {label} is {clearance['sizeMm']:g} mm and the case takes "
        f"{clearance['limitMm']:g} mm, leaving **{clearance['spareMm']:g} mm**."
        for label, clearance in (("graphics card", case_fit["gpu"]), ("cooler", case_fit["cooler"]))
        if clearance
    ]
    verdict = "Everything fits" if case_fit["isPassed"] else "Something does not fit"
    return "\n".join([f"{verdict} in the {get_part_name(build, 'case')}.", "", *lines])


def describe_upgrades(build: BuildData) -> str:
    first_step = (
        f"Replacing the graphics card, the {get_part_name(build, 'gpu')}, usually helps games most."
        if build["parts"]["gpu"]
        else "Adding a graphics card would help games most."
    )
    return (
        f"{first_step} A faster card may need a bigger power supply. At the moment:\n\n"
        f"{list_power_figures(build)}\n\n"
        "Choose a higher tier in the Build tab to see the price and the framerates."
    )


def describe_monitor(build: BuildData) -> str:
    advice = f"Look for a **{build['resolution']}** monitor with adaptive sync."
    if all(row["fps"] is None for row in build["framerates"]):
        return advice
    # The refresh rate is the app's to suggest, so that the two cannot disagree.
    return (
        f"{advice} {list_framerates(build)}\n\n"
        f"{EXTRAS_SECTION}, on the page for this build, gives the refresh rate to match."
    )


def describe_extras(build: BuildData) -> str:
    return (
        f"The **{build['total']}** covers the PC's parts. You will also need:\n\n"
        f"- A **{build['resolution']}** monitor\n"
        "- Windows 11, and a USB stick to install it from\n"
        "- A keyboard and a mouse\n"
        "- A cross-head screwdriver\n\n"
        f"{EXTRAS_SECTION}, on the page for this build, has the full list."
    )


def describe_assembly(build: BuildData) -> str:
    last_step = (
        f"Fit the {get_part_name(build, 'gpu')} and plug your monitor into it."
        if build["parts"]["gpu"]
        else "Plug your monitor into the motherboard."
    )
    return (
        "You need a cross-head screwdriver and a free afternoon.\n\n"
        f"1. Fit the {get_part_name(build, 'cpu')}, memory and storage to the motherboard.\n"
        f"2. Mount the {get_part_name(build, 'cooler')}.\n"
        f"3. Screw the motherboard and power supply into the {get_part_name(build, 'case')}.\n"
        "4. Connect the cables, following the motherboard's manual.\n"
        f"5. {last_step}"
    )


def describe_overview(build: BuildData) -> str:
    graphics = get_part_name(build, "gpu") if build["parts"]["gpu"] else "its integrated graphics"
    return (
        f"This {build['tier'].title()} build pairs the {get_part_name(build, 'cpu')} with "
        f"{graphics}, for about **{build['total']}** in all.\n\n"
        "Ask me about power, framerates, fit, upgrades, extras or putting it together."
    )


# The first match wins, so the more specific topics come first.
TOPICS = (
    (r"upgrad|future|later", describe_upgrades),
    (r"monitor|screen|display|hz\b", describe_monitor),
    (r"what else|anything else|extras?\b|accessor|keyboard|mouse|windows", describe_extras),
    (r"assembl|together|install|tools?\b|myself|to build\b", describe_assembly),
    (r"power\b|psu|watt", describe_power),
    (r"fits?\b|case\b|clearance|room\b", describe_fit),
    (r"fps|frame|runs?\b|play|smooth|perform", describe_framerates),
)


def create_sample_reply(build: BuildData, question: str) -> str:
    describe_topic = next(
        (describe for pattern, describe in TOPICS if re.search(rf"\b({pattern})", question, re.I)),
        describe_overview,
    )
    return f"{describe_topic(build)}\n\n{SAMPLE_NOTICE}"
