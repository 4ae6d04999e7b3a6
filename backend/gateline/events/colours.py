"""The colours of ticket types that are created without one."""

DEFAULT_COLOURS = [
    "#20C7FF",
    "#A78BFA",
    "#FBBF24",
    "#34D399",
    "#F472B6",
    "#FB923C",
    "#A3E635",
    "#94A3B8",
]


def get_default_colour(existing_type_count: int) -> str:
    return DEFAULT_COLOURS[existing_type_count % len(DEFAULT_COLOURS)]
