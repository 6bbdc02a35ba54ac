import {Photo} from '../base';
import {useSession} from '../../contexts/SessionContext';

/** A draft's photo: from the phone if it is there, or else from the server. */
export const DraftPhoto = ({photo, ...props}) => {
  const {storage} = useSession();
  return (
    <Photo
      photo={photo}
      uri={photo.file && storage.files.uriOf(photo.file)}
      authorised={photo.membersOnly}
      {...props}
    />
  );
};
