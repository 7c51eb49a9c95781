"""The production entry: `python -m dotory`."""

import sys

from pydantic import ValidationError

from dotory.app import create_app, serve_app
from dotory.config import ProductionConfig


def load_config() -> ProductionConfig:
    try:
        return ProductionConfig()
    except ValidationError as error:
        problems = (
            f"{'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        )
        sys.exit("\n".join(problems))


if __name__ == "__main__":
    config = load_config()
    serve_app(create_app(config), config)
