from typing import Annotated

from fastapi import Depends, Request


async def get_client_ip(request: Request) -> str:
    """Return the caller's IP address, which uvicorn takes from a trusted proxy's header."""
    return request.client.host if request.client else ""


ClientIp = Annotated[str, Depends(get_client_ip)]
