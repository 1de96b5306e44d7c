from collections.abc import Iterator, Mapping
from functools import cached_property
from typing import Any

import pydantic_core


class SerializedObject(Mapping[str, Any]):
    """A JSON object that is held as text, and parsed again only if it is read.

    Most pushed values are only stored. Keeping a whole push of them as Python objects would take
    several times the memory, and the cache misses would triple the time to parse it.
    """

    def __init__(self, value: Mapping[str, Any]) -> None:
        self.json = pydantic_core.to_json(value)

    @cached_property
    def parsed(self) -> dict[str, Any]:
        value: dict[str, Any] = pydantic_core.from_json(self.json)
        return value

    def __getitem__(self, key: str) -> Any:
        return self.parsed[key]

    def __iter__(self) -> Iterator[str]:
        return iter(self.parsed)

    def __len__(self) -> int:
        return len(self.parsed)


def serialize_object(value: Mapping[str, Any]) -> bytes:
    return value.json if isinstance(value, SerializedObject) else pydantic_core.to_json(value)
