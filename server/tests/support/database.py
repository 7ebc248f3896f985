from pathlib import Path

import pytest
from django.db import connection

FRAGMENT_BYTE_LENGTH = 16

requires_sqlite = pytest.mark.skipif(connection.vendor != "sqlite", reason="Needs SQLite.")


def count_stored_fragments(*values):
    """Count the 16-byte fragments of `values` in the SQLite database, WAL and index files.

    A value spans pages, so a search for all of it would miss the parts that remain.
    """
    # Closing any descriptor of a file releases the process's POSIX locks on it, SQLite's too.
    connection.close()
    database_path = Path(connection.settings_dict["NAME"])
    paths = database_path.parent.glob(f"{database_path.name}*")
    stored_bytes = b"".join(path.read_bytes() for path in paths)
    return sum(
        value[offset : offset + FRAGMENT_BYTE_LENGTH] in stored_bytes
        for value in values
        for offset in range(0, len(value) - FRAGMENT_BYTE_LENGTH + 1, FRAGMENT_BYTE_LENGTH)
    )
