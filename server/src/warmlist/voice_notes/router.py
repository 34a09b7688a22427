from fastapi import APIRouter

router = APIRouter(tags=["voice-notes"])
