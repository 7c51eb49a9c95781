"""The development entry: `python -m dev`."""

import sys

import asyncpg

from dev.app import create_development_app
from dev.config import DevelopmentConfig
from dev.database import prepare_database
from dotory.app import serve_app

if __name__ == "__main__":
    config = DevelopmentConfig(bind_address="127.0.0.1")
    try:
        prepare_database(config.database_url)
    except (OSError, asyncpg.PostgresError, asyncpg.ClientConfigurationError) as error:
        reason = str(error).partition("\n")[0] or type(error).__name__
        sys.exit(
            f"PostgreSQL refused ({reason}). Start it, or set DATABASE_URL to "
            "postgresql://user:password@host/dotory_dev for a user that may create databases."
        )
    serve_app(create_development_app(config), config)
