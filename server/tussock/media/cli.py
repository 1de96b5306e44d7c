from datetime import UTC, datetime, timedelta
from typing import Annotated

import typer

from tussock.commands import exit_with_error, load_settings, open_transaction
from tussock.config import Settings
from tussock.media import maintenance

app = typer.Typer()


@app.command()
def check_media(
    request_uploads: Annotated[
        bool, typer.Option("--request-uploads", help="Have phones upload the missing files again.")
    ] = False,
) -> None:
    """List the uploaded files that are missing from the media directory."""
    media_directory = load_settings(Settings).media_directory
    if request_uploads and not media_directory.is_dir():
        # A wrong path or an unmounted volume would unregister every file.
        exit_with_error(f"MEDIA_DIRECTORY {media_directory} does not exist. Nothing was changed.")
    with open_transaction() as session:
        files = maintenance.list_missing_files(session, media_directory)
        for file in files:
            typer.echo(file.remote_path)
            if request_uploads:
                maintenance.unregister_file(session, file)
    summary = f"Files missing from {media_directory}: {len(files):,}."
    if files and not request_uploads:
        exit_with_error(f"{summary} Restore them, or run again with --request-uploads.")
    typer.echo(summary)


@app.command()
def purge_media(
    days: Annotated[int, typer.Option(min=1, help="Keep files deleted more recently.")] = 30,
) -> None:
    """Remove the files of deleted photos, documents, layers and branding profiles from disk."""
    media_directory = load_settings(Settings).media_directory
    deleted_before = datetime.now(UTC) - timedelta(days=days)
    with open_transaction() as session:
        remote_paths = maintenance.unregister_deleted_files(session, deleted_before)
    for remote_path in remote_paths:
        maintenance.remove_stored_file(media_directory, remote_path)
    maintenance.remove_abandoned_uploads(media_directory)
    typer.echo(f"Files removed: {len(remote_paths):,}.")
