from fastapi import APIRouter

from dawuro.auth.dependencies import CurrentUser
from dawuro.auth.schemas import UserResponse
from dawuro.users import service
from dawuro.users.schemas import UpdateProfileRequest

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.from_user(user)


@router.patch("/me")
def update_profile(user: CurrentUser, body: UpdateProfileRequest) -> UserResponse:
    service.update_profile(user, body)
    return UserResponse.from_user(user)
