import { useNavigation } from '@react-navigation/native';
import { Button, type ButtonProps } from '../../components/controls/Button';

export function RestoreButton(props: Pick<ButtonProps, 'variant' | 'style'>) {
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      label="Restore previous map"
      onPress={() => navigation.navigate('MapWrite', { source: 'previous' })}
      {...props}
    />
  );
}
