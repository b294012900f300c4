import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * Holds back navigation away from a form while `hasChanges`, until the traveller
 * confirms. `closeForm` leaves without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, () => setIsConfirming(true));
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return {
    isConfirming: isConfirming && !isClosing,
    keepEditing: () => setIsConfirming(false),
    closeForm: () => setIsClosing(true),
  };
}
