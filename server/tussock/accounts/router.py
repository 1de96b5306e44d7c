from fastapi import APIRouter

from tussock.accounts.auth_router import router as auth_router
from tussock.accounts.team_router import router as team_router

router = APIRouter(tags=["accounts"])
router.include_router(auth_router)
router.include_router(team_router)
