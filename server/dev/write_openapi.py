"""Writes openapi.json from the routes and their schemas."""

import json
from pathlib import Path

from dev.application import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    document = create_app().extensions["openapi"].to_dict()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8", newline="\n")


if __name__ == "__main__":
    main()
