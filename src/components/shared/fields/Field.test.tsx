import { render } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { Field } from './Field'

it('announces its error to screen readers', () => {
  render(
    <Field label="Name" error="Enter a name">
      {null}
    </Field>,
  )

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name')
})
