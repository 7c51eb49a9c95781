"""Operator commands: `python -m dotory.manage --help`."""

import argparse
import asyncio
import sys
from uuid import UUID

from sqlalchemy import NullPool

from dotory.account.service import delete_account
from dotory.clock import read_system_clock
from dotory.config import DatabaseConfig
from dotory.database import create_engine
from dotory.errors import ApiError
from dotory.records.changes import invalidate_all_cursors


def parse_arguments(argv: list[str]) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dotory.manage")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("reset-cursors", help="force a full pull on every device after a restore")
    deletion = commands.add_parser("delete-account", help="delete an account, as the app does")
    deletion.add_argument("user_id", type=UUID)
    return parser.parse_args(argv)


async def run_command(arguments: argparse.Namespace, database_url: str) -> str:
    engine = create_engine(database_url, statement_timeout_seconds=None, poolclass=NullPool)
    async with engine.begin() as connection:
        if arguments.command == "reset-cursors":
            return f"Reset the cursors of {await invalidate_all_cursors(connection)} accounts."
        try:
            await delete_account(connection, arguments.user_id, read_system_clock())
        except ApiError:
            sys.exit(f"No account has user_id {arguments.user_id}.")
        return f"Deleted account {arguments.user_id}."


if __name__ == "__main__":
    print(asyncio.run(run_command(parse_arguments(sys.argv[1:]), DatabaseConfig().database_url)))
