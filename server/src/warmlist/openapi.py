"""Prints the OpenAPI description."""

import json

from warmlist.api import WarmlistApi

if __name__ == "__main__":
    print(json.dumps(WarmlistApi().openapi(), indent=2))
