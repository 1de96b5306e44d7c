"""Formats numbers, dates and positions as plain text, in the same formats as the app."""

import re
from datetime import date, datetime, time
from decimal import ROUND_HALF_UP, Decimal, localcontext

from tussock.reports.content.values import Geometry, Position

UNSPACED_UNITS = ("%", "°")
MAX_DECIMALS = 10
COMPASS_POINTS = ("N", "NE", "E", "SE", "S", "SW", "W", "NW")
SOURCE_LABELS = {"device": "phone GNSS", "external": "external receiver", "manual": "typed in"}


def join_details(*parts: str | None) -> str:
    return " · ".join(part for part in parts if part)


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" + ("" if count == 1 else "s")


def format_fixed(number: float, decimals: int) -> str:
    """Round halves up in decimal, as the app's formulas do."""
    with localcontext(rounding=ROUND_HALF_UP):
        return f"{Decimal(str(number)):z,.{decimals}f}"


def format_number(number: float, max_decimals: int = MAX_DECIMALS) -> str:
    return format_fixed(number, max_decimals).rstrip("0").rstrip(".")


def format_quantity(number: float, unit: str, decimals: int | None = None) -> str:
    text = format_fixed(number, decimals) if decimals else format_number(number)
    if not unit:
        # A number without a unit may be a year or a code, which takes no thousands separator.
        return text.replace(",", "")
    return text + unit if unit in UNSPACED_UNITS else f"{text} {unit}"


def format_date(value: date | None) -> str:
    return f"{value:%b} {value.day}, {value.year}" if value else ""


def format_time(value: time | datetime) -> str:
    return f"{value:%I:%M %p}".lstrip("0")


def format_date_time(value: datetime | None) -> str:
    """Return the clock time at which value was recorded, with no time zone conversion."""
    return f"{format_date(value)}, {format_time(value)}" if value else ""


def format_degrees(degrees: float, source: str = "external") -> str:
    """Return six decimals, or up to nine unless source is the phone's own GNSS."""
    if source == "device":
        return format_fixed(degrees, 6)
    return re.sub("0{1,3}$", "", format_fixed(degrees, 9))


def format_coordinates(position: Position) -> str:
    return ", ".join(format_degrees(axis, position.source) for axis in (position.lat, position.lon))


def format_accuracy(position: Position) -> str:
    return f"±{format_number(position.accuracy_m, 3)} m" if position.accuracy_m else ""


def format_position(position: Position) -> str:
    return join_details(
        f"{format_coordinates(position)} ({position.datum})",
        format_accuracy(position),
        SOURCE_LABELS.get(position.source),
    )


def format_acres(acres: float) -> str:
    # Three decimals would print a seep of 20 square feet as zero.
    return format_fixed(acres, 5 if 0 < acres < 0.001 else 3)


def format_geometry(geometry: Geometry) -> str:
    if geometry.shape == "polygon":
        acres = geometry.area_acres
        return "Area not measured" if acres is None else f"{format_acres(acres)} acres"
    length_ft = geometry.length_ft
    return f"{format_fixed(length_ft, 0)} linear ft" if length_ft else "Length not measured"


def format_direction(bearing_deg: int | None) -> str:
    if bearing_deg is None:
        return ""
    return f"Facing {COMPASS_POINTS[int((bearing_deg + 22.5) // 45) % 8]} ({bearing_deg}°)"
