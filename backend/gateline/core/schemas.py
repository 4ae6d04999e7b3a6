"""Base models and field types that the schemas of all domains share."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    ValidationError,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

from gateline.core.limits import MAX_ID_LENGTH, MAX_NAME_LENGTH

MIN_INPUT_YEAR = 1900
MAX_INPUT_YEAR = 2999

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")

CAMEL_CASE_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    from_attributes=True,
    hide_input_in_errors=True,
)


class CamelModel(BaseModel):
    model_config = CAMEL_CASE_CONFIG


class OrganizerRequest(CamelModel):
    """Refuses unknown fields, so that a misspelled field is not silently ignored."""

    model_config = ConfigDict(extra="forbid")


def format_timestamp(value: datetime) -> str:
    """Format `value` in UTC with six decimals, so that text order is time order."""
    return value.astimezone(UTC).isoformat("T", "microseconds")[:-6] + "Z"


def normalize_timestamp(value: datetime) -> datetime:
    if not MIN_INPUT_YEAR <= value.year <= MAX_INPUT_YEAR:
        raise ValueError(f"year must be between {MIN_INPUT_YEAR} and {MAX_INPUT_YEAR}")
    return value.astimezone(UTC)


def reject_unstorable_text(value: str) -> str:
    if UNSTORABLE_CHARACTERS.search(value):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return value


def replace_unstorable_characters(value: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("\ufffd", value)


def describe_validation_error(error: ValidationError) -> str:
    """Name each invalid field and its problem, without the input values."""
    return "; ".join(
        ": ".join([*map(str, problem["loc"]), problem["msg"]]) for problem in error.errors()
    )


DATE_TIME_SCHEMA = WithJsonSchema({"type": "string", "format": "date-time"})
TimestampText = Annotated[str, DATE_TIME_SCHEMA]
Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, return_type=str, when_used="json"),
    DATE_TIME_SCHEMA,
]
TimestampInput = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]

StorableText = AfterValidator(reject_unstorable_text)
Identifier = Annotated[str, StringConstraints(min_length=1, max_length=MAX_ID_LENGTH), StorableText]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    StorableText,
]


class ErrorDetail(CamelModel):
    field: str
    message: str


class ErrorContent(CamelModel):
    code: str
    message: str
    details: list[ErrorDetail] | SkipJsonSchema[None] = Field(
        default=None, exclude_if=lambda details: details is None
    )


class ErrorResponse(CamelModel):
    error: ErrorContent
