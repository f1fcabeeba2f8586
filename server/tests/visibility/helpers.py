from tests.factories import create_auth_headers, create_user
from tests.moderation.helpers import get_target_type, moderate_target
from tests.privacy.helpers import delete_account


def hide_content(client, target, author):
    moderate_target(client, target, create_user(is_moderator=True), "hide").raise_for_status()


def delete_content(client, target, author):
    path = f"/{get_target_type(target)}s/{target.id}"
    client.delete(path, headers=create_auth_headers(author)).raise_for_status()


def delete_author_account(client, target, author):
    delete_account(client, author).raise_for_status()


DELETIONS = [delete_content, delete_author_account]
REMOVALS = [hide_content, *DELETIONS]
# The marker of a path at which any successful response exposes the content.
ANY_CONTENT = ""


def find_exposing_paths(client, markers_by_path, viewer):
    """Return the paths whose response to `viewer` succeeds and contains the path's marker."""
    headers = create_auth_headers(viewer)
    responses_by_path = {path: client.get(path, headers=headers) for path in markers_by_path}
    return {
        path
        for path, response in responses_by_path.items()
        if response.is_success and markers_by_path[path] in response.text
    }
