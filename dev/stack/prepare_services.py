"""Checks PostgreSQL and Redis, and creates the database. Run with the server's Python."""

import argparse
import os
import sys

try:
    import psycopg
    import redis
    from django.conf import settings
    from psycopg import sql
except ImportError:
    sys.exit("The server's packages are missing: run `poetry -C server install`.")


def prepare_database(*, recreate: bool) -> None:
    database = settings.DATABASES["default"]
    name = sql.Identifier(database["NAME"])
    with psycopg.connect(
        os.environ["DATABASE_URL"], dbname="postgres", connect_timeout=5, autocommit=True
    ) as connection:
        if recreate:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database["NAME"]]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    try:
        redis.Redis.from_url(settings.CELERY_BROKER_URL, socket_connect_timeout=5).ping()
        prepare_database(recreate=arguments.recreate)
    except redis.RedisError as error:
        sys.exit(f"Redis is unavailable: start it or set REDIS_URL ({error})")
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            "PostgreSQL is unavailable: start it, with a role that can create databases, "
            f"or set DATABASE_URL ({reason})"
        )


if __name__ == "__main__":
    main()
