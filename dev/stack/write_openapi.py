"""Prints the OpenAPI document. Needs no running service."""

import json
import os

from dev.stack.environment import Stack, build_environment
from humula.app import create_app
from humula.core.settings import load_settings

if __name__ == "__main__":
    os.environ.update(build_environment(Stack()))
    print(
        json.dumps(create_app(load_settings()).spec, indent=2, sort_keys=True, ensure_ascii=False)
    )
