import logging

from fastapi import APIRouter, Request

from kitted.accounts.dependencies import OptionalClaims
from kitted.assistant.chat_model import ChatModel, ChatModelError, ChatRefusalError
from kitted.assistant.prompt import create_prompt
from kitted.assistant.schemas import AssistantReply, AssistantRequest
from kitted.database import DatabaseSession
from kitted.dependencies import AppSettings
from kitted.errors import ApiError
from kitted.rate_limit import count_request, get_assistant_limits, get_client_address

logger = logging.getLogger(__name__)

router = APIRouter(tags=["assistant"])


@router.post("/assistant", openapi_extra={"security": [{}]})
async def ask_assistant(
    body: AssistantRequest,
    request: Request,
    claims: OptionalClaims,
    session: DatabaseSession,
    settings: AppSettings,
) -> AssistantReply:
    """Answer the last message. Guests send no token.

    Errors: 429 `rate_limited`, 502 `assistant_failed`, 502 `assistant_refused`,
    503 `assistant_unavailable`.
    """
    chat_model: ChatModel | None = request.app.state.chat_model
    if chat_model is None:
        raise ApiError(503, "assistant_unavailable", "The assistant isn't available right now.")
    catalogue = request.app.state.catalogue_cache.catalogue
    client_id = str(claims.user_id) if claims else get_client_address(request)
    async with count_request(session, get_assistant_limits(settings, client_id)):
        prompt = create_prompt(body.build_summary, body.messages, catalogue)
        try:
            return AssistantReply(text=await chat_model.generate_reply(prompt))
        except ChatRefusalError:
            message = "The assistant couldn't answer that. Try asking it another way."
            raise ApiError(502, "assistant_refused", message) from None
        except ChatModelError as error:
            logger.warning("Assistant request failed: %s", error)
            message = "The assistant didn't answer. Try again."
            raise ApiError(502, "assistant_failed", message) from None
