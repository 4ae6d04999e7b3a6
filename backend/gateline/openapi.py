"""Prints the OpenAPI document: `python -m gateline.openapi > openapi.json`."""

import json

from gateline.application import create_app

if __name__ == "__main__":
    print(json.dumps(create_app().openapi(), indent=2))
