import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../Control/Notice';
import { selectOpenSurvey } from '../../../Redux/openSurveySlice';
import { flushOpenSurvey } from '../../../Redux/openSurveyThunks';
import { LeaveGuard } from '../../Shared/LeaveGuard';

const RETRY_INTERVAL_MS = 3000;

/** Stays, and retries, for as long as an autosave fails. guardsScreen also asks before Back. */
export const SaveErrorBanner = ({ guardsScreen }) => {
  const dispatch = useDispatch();
  const message = useSelector(
    state => selectOpenSurvey(state).saveError?.message,
  );

  useEffect(() => {
    const timer =
      message &&
      setInterval(() => dispatch(flushOpenSurvey()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, message]);

  if (!message) {
    return null;
  }
  return (
    <>
      <Banner
        tone="error"
        icon="content-save-alert-outline"
        title={`${message}.`}
        message="Keep this survey open until it saves."
        actionLabel="Retry"
        onPress={() => dispatch(flushOpenSurvey())}
      />
      {guardsScreen && (
        <LeaveGuard
          isActive
          message="Your latest changes could not be saved on this phone."
        />
      )}
    </>
  );
};
