"""Routes that let tests on this machine read and control the fakes."""

from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request

from kitted.accounts.schemas import Email
from kitted.errors import ApiError
from kitted.wire import RequestBody


class AssistantSwitch(RequestBody):
    should_fail: bool


async def require_loopback_client(request: Request) -> None:
    if not (request.client and ip_address(request.client.host).is_loopback):
        raise ApiError(403, "forbidden", "/dev routes answer only loopback clients")


router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)])


@router.get("/mail")
async def get_latest_code(email: Email, request: Request) -> dict[str, str]:
    code = request.app.state.mailer.get_latest_code(email)
    if code is None:
        raise ApiError(404, "not_found", "email: no code has been sent to this address")
    return {"code": code}


@router.put("/assistant", status_code=204)
async def set_assistant_failure(body: AssistantSwitch, request: Request) -> None:
    request.app.state.chat_model.set_should_fail(body.should_fail)
