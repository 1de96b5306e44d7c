"""The work that the fork server does once, on import, so that no job repeats it."""

import gc
from importlib import import_module

from sqlalchemy.orm import configure_mappers

# A job imports the tussock script's module again, as multiprocessing does with any main module.
for module_name in ("tussock.cli", "tussock.main", "psycopg"):
    import_module(module_name)
configure_mappers()
# A job's garbage collector then skips these objects, which also keeps their memory pages shared.
gc.freeze()
