import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'

import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { Player, PlayerStatus } from '@/services/device/audio/audioService'

export type Playback = PlayerStatus & { isLoading: boolean; togglePlayback: () => void }

/** Plays one recording. `loadUri` runs on the first press, so a list of notes loads no audio. */
export function usePlayback(loadUri: () => Promise<string>): Playback {
  const { audio } = useServices()
  const { showError } = useSnackbar()
  const [status, setStatus] = useState<PlayerStatus>({ isPlaying: false, positionSec: 0 })
  const player = useRef<Player | null>(null)
  const isMounted = useRef(false)

  useEffect(() => {
    isMounted.current = true
    return () => {
      isMounted.current = false
      player.current?.release()
      player.current = null
    }
  }, [])

  const play = useMutation({
    async mutationFn() {
      if (!player.current) {
        const uri = await loadUri()
        if (!isMounted.current) return
        player.current = audio.createPlayer(uri, setStatus)
      }
      await player.current.play()
    },
    onError: (error) => showError(error),
  })

  function togglePlayback() {
    if (status.isPlaying) player.current?.pause()
    else if (!play.isPending) play.mutate()
  }

  return { ...status, isLoading: play.isPending, togglePlayback }
}
