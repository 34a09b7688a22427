import { useMutation } from '@tanstack/react-query'
import axios from 'axios'

import { Button } from '@/components/shared/buttons/Button'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'

/** Signs in to the demo account through a route that only the dev server has. */
export function DemoSignInButton({ apiBaseUrl }: { apiBaseUrl: string }) {
  const { session } = useServices()
  const { showSnackbar } = useSnackbar()
  const signIn = useMutation({
    mutationFn: async () => {
      const response = await axios.post<{ token: string }>(`${apiBaseUrl}/dev/session`)
      await session.signInWithToken(response.data.token)
    },
    onError: (error) => showSnackbar(`Demo sign-in at ${apiBaseUrl} failed: ${error.message}`),
  })

  return (
    <Button
      label="Try the demo account"
      variant="secondary"
      size="large"
      isLoading={signIn.isPending}
      onPress={signIn.mutate}
    />
  )
}
