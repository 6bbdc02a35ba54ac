import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

export const STATUS_LOOKS = {
  waiting: {icon: Clock, tone: 'main'},
  sending: {icon: CloudUpload, tone: 'main'},
  refused: {icon: CircleAlert, tone: 'danger'},
  posted: {icon: CircleCheck, tone: 'success'},
};
