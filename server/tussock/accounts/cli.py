from typing import Annotated

import typer
from pydantic import ValidationError

from tussock.accounts import service
from tussock.accounts.schemas import UserCreate
from tussock.commands import exit_with_error, open_transaction
from tussock.sync.clock import lock_org

app = typer.Typer()

PasswordOption = Annotated[
    str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)
]


@app.command()
def create_org(
    name: Annotated[str, typer.Option(prompt="Organization name")],
    admin_name: Annotated[str, typer.Option(prompt=True)],
    admin_email: Annotated[str, typer.Option(prompt=True)],
    password: PasswordOption,
) -> None:
    """Create an organization and its first admin."""
    if not name.strip():
        exit_with_error("name: The organization needs a name")
    try:
        admin = UserCreate(
            email=admin_email, password=password, role="admin", display_name=admin_name
        )
        with open_transaction() as session:
            service.create_user(session, service.create_org(session, name.strip()), admin)
    except ValidationError as error:
        exit_with_error("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except service.DuplicateEmailError as error:
        exit_with_error(f"email: {error.detail}")
    typer.echo(f"Created {name.strip()}. Sign in as {admin.email}.")


@app.command()
def reset_password(email: str) -> None:
    """Print a temporary password for the account of EMAIL and sign it out of every phone."""
    with open_transaction() as session:
        user = service.find_user(session, email.strip().lower())
        if user is None:
            exit_with_error(f"email: No account has the address {email.strip()}")
        if not user.is_active:
            exit_with_error(f"email: {user.email} is deactivated. Reactivate it under Team first")
        lock_org(session, user.org_id)
        password = service.issue_temporary_password(session, user)
    typer.echo(f"Temporary password: {password}")
